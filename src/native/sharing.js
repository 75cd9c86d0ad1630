import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';

export const sharing = {
  captureView: view => captureRef(view, {format: 'png', result: 'data-uri'}),

  shareImages: ({title, images}) =>
    Share.open({
      title,
      type: 'image/png',
      urls: images.map(image => image.dataUri),
      filenames: images.map(image => image.fileName),
      useInternalStorage: true,
      failOnCancel: false,
    }),
};
