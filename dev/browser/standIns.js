import { camera } from './camera.js';
import DatePicker from './DatePicker.js';
import { createPersistentStores, createTemporaryFiles } from './storage.js';

const doNothing = async () => {};

async function fetchBytes(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} returned ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function consumeFile(uri) {
  const bytes = await fetchBytes(uri);
  URL.revokeObjectURL(uri);
  return bytes;
}

async function authenticate(promptMessage) {
  // A browser dialog blocks painting, so the screen behind it gets a moment first.
  await new Promise((resolve) => setTimeout(resolve, 100));
  return confirm(`${promptMessage}\n\nBiometric stand-in: OK is a match, Cancel is a failure.`);
}

/** Replaces the parts of the phone's device that a browser lacks. */
export function createBrowserStandIns(printerUrl) {
  return {
    ...createPersistentStores(),
    temporaryFiles: createTemporaryFiles(),
    consumeFile,
    discardFile: async (uri) => URL.revokeObjectURL(uri),
    clearLibraryCaches: doNothing,
    setScreenProtection: doNothing,
    createUploadPart: ({ name, type, bytes }) => new File([bytes], name, { type }),
    camera,
    DatePicker,
    biometrics: { checkAvailability: async () => true, authenticate },
    printer: {
      createPdf: (html, paper) =>
        fetchBytes(printerUrl, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ html, paper }),
        }),
      openPdf: async (uri) => open(uri),
    },
    async shareFile({ uri, fileName }) {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
    openSettings: async () => alert('Allow the camera in this browser’s site settings.'),
  };
}
