// Previews a document and shares its pages as images.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import useDocumentSharing from '~hooks/useDocumentSharing';
import {radii, shadows, spacing, ThemeProvider} from '~theme';
import Button from '../Button';
import IconButton from '../IconButton';
import Notice from '../Notice';
import {BottomBar, Screen, ScrollBody} from '../Screen';
import ScreenHeader from '../ScreenHeader';
import {Row} from '../Stack';
import Text from '../Text';
import {PAGE_MIN_HEIGHT, PAGE_WIDTH} from './DocumentPage';

// Every image is held in memory until the share sheet opens.
export const MAX_SHARED_PAGES = 30;

/** `name` titles the shared files. `renderPage(pageIndex)` returns a DocumentPage. `children` go above the preview. */
const DocumentScreen = ({title, name, pageCount, renderPage, children}) => {
  const {t} = useTranslation();
  const {pageRef, pageIndex, showPage, isSharing, shareDocument} =
    useDocumentSharing({name, pageCount});
  const [pageHeight, setPageHeight] = useState(PAGE_MIN_HEIGHT);
  const scale = (useWindowDimensions().width - 2 * spacing.lg) / PAGE_WIDTH;
  const isTooLong = pageCount > MAX_SHARED_PAGES;

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={name} />
      <ScrollBody>
        {children}
        {isTooLong && (
          <Notice
            tone="warning"
            message={t('documents.tooManyPages', {limit: MAX_SHARED_PAGES})}
          />
        )}
        <View
          tabIndex={0}
          style={[styles.preview, {height: pageHeight * scale}]}>
          <View style={[styles.scaled, {transform: [{scale}]}]}>
            <View
              ref={pageRef}
              collapsable={false}
              testID="document-page"
              onLayout={({nativeEvent}) =>
                setPageHeight(nativeEvent.layout.height)
              }>
              <ThemeProvider scheme="light">
                {renderPage(pageIndex)}
              </ThemeProvider>
            </View>
          </View>
        </View>
        {pageCount > 1 && (
          <Row justify="center" gap="lg">
            <IconButton
              icon={ChevronLeft}
              kind="secondary"
              label={t('documents.previousPage')}
              disabled={isSharing || pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <Text variant="medium">
              {t('documents.pageNumber', {
                page: pageIndex + 1,
                total: pageCount,
              })}
            </Text>
            <IconButton
              icon={ChevronRight}
              kind="secondary"
              label={t('documents.nextPage')}
              disabled={isSharing || pageIndex === pageCount - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </Row>
        )}
      </ScrollBody>
      <BottomBar>
        <Button
          icon={Share2}
          label={t('documents.shareImages', {count: pageCount})}
          isLoading={isSharing}
          disabled={isTooLong || isSharing}
          onPress={shareDocument}
        />
      </BottomBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  preview: {
    overflow: 'hidden',
    borderRadius: radii.input,
    boxShadow: shadows.floating,
  },
  scaled: {
    position: 'absolute',
    width: PAGE_WIDTH,
    transformOrigin: 'left top',
  },
});

export default DocumentScreen;
