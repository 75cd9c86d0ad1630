// Captures a document's pages one at a time, so that only one is ever mounted, and opens the share sheet.
import {foldText} from '@yolkasa/books/text';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useDevice from './useDevice';
import useFeedback from './useFeedback';

const MAX_FILE_NAME_LENGTH = 120;

const waitForNextFrame = () => new Promise(requestAnimationFrame);

const useDocumentSharing = ({name, pageCount}) => {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const {showDialog} = useFeedback();
  const pageRef = useRef(null);
  const [page, setPage] = useState({index: 0});
  const [isSharing, setIsSharing] = useState(false);

  useEffect(() => page.onRendered?.(), [page]);

  async function capturePage(index) {
    await new Promise(onRendered => setPage({index, onRendered}));
    await waitForNextFrame();
    const baseName = foldText(name)
      .replace(/[^a-z0-9]+/g, '-')
      .slice(0, MAX_FILE_NAME_LENGTH);
    return {
      dataUri: await sharing.captureView(pageRef.current),
      fileName: pageCount > 1 ? `${baseName}-${index + 1}` : baseName,
    };
  }

  async function shareDocument() {
    setIsSharing(true);
    try {
      const images = [];
      for (let index = 0; index < pageCount; index++) {
        images.push(await capturePage(index));
      }
      await sharing.shareImages({title: name, images});
    } catch {
      showDialog({
        title: t('documents.shareFailed'),
        message: t('documents.shareFailedHint'),
      });
    } finally {
      setPage({index: page.index});
      setIsSharing(false);
    }
  }

  return {
    pageRef,
    pageIndex: Math.min(page.index, pageCount - 1),
    showPage: index => setPage({index}),
    isSharing,
    shareDocument,
  };
};

export default useDocumentSharing;
