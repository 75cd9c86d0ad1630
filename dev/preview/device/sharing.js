// Sharing downloads the images.
import {toPng} from 'html-to-image';

export const sharing = {
  captureView: element => toPng(element, {pixelRatio: 2}),

  async shareImages({images}) {
    for (const {dataUri, fileName} of images) {
      Object.assign(document.createElement('a'), {
        href: dataUri,
        download: `${fileName}.png`,
      }).click();
    }
  },
};
