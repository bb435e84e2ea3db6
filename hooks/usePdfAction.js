import { useToast } from '../contexts/ToastContext.js';
import { formatCount } from '../domain/text.js';
import { useAction } from './useAction.js';

/** An action that passes the result of `printPdf` to `presentPdf`, and reports missing photos. */
export function usePdfAction(printPdf, presentPdf) {
  const showToast = useToast();
  return useAction(async () => {
    const pdf = await printPdf();
    if (pdf.missingPhotoCount > 0) {
      showToast(
        `The PDF lacks ${formatCount(pdf.missingPhotoCount, 'photo')} that this phone could not download.`,
      );
    }
    await presentPdf(pdf);
  });
}
