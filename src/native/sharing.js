import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';

export const sharing = {
  captureView: view => captureRef(view, {format: 'png', result: 'data-uri'}),

  shareImages: ({title, images}) =>
    Share.open({
      title,
      type: 'image/png',
      urls: images.map(image => image.dataUri),
      // The library adds no extension, and the receiving app needs one to recognise an image.
      filenames: images.map(image => `${image.fileName}.png`),
      useInternalStorage: true,
      failOnCancel: false,
    }),
};
