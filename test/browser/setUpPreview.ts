import { type Preview, startPreview } from '../../scripts/browser/startPreview';

const BUILD_TIMEOUT_MS = 600_000;

/** Starts the preview once for the calling test file. Returns a getter for use inside tests. */
export function setUpPreview() {
  let preview: Preview;
  beforeAll(async () => {
    preview = await startPreview();
  }, BUILD_TIMEOUT_MS);
  afterAll(() => preview.stop());
  return () => preview;
}
