import { toByteArray } from 'base64-js';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { discardFile } from './files.js';

/** iOS takes margins from an option and Android from CSS. Setting both would double them. */
function applyMargin(html, margin) {
  if (Platform.OS === 'ios') {
    return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  return { html: html.replace('</head>', `<style>@page { margin: ${margin}pt }</style></head>`) };
}

export const printer = {
  async createPdf(html, { width, height, margin }) {
    // Base64, because the output file can lie outside the directories that Expo Go may read.
    const result = await printToFileAsync({
      ...applyMargin(html, margin),
      width,
      height,
      base64: true,
    });
    await Promise.allSettled([discardFile(result.uri)]);
    return toByteArray(result.base64);
  },

  async openPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the viewer closes without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
