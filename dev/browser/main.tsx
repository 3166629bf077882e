import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import * as v from 'valibot';
import App from '../../App';
import {createPreview} from './createPreview';
import {PreviewOptionsSchema} from './previewOptions';
import {PreviewPanel} from './PreviewPanel';

function renderInto(elementId: string, content: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(element).render(content);
}

const query = Object.fromEntries(new URLSearchParams(location.search));
const options = v.safeParse(PreviewOptionsSchema, query);

if (options.success) {
  const preview = createPreview(options.output);
  window.preview = preview;
  document.documentElement.lang = preview.services.locale.getLanguage();
  renderInto('root', <App services={preview.services} />);
  renderInto(
    'panel',
    <PreviewPanel preview={preview} options={options.output} />,
  );
} else {
  renderInto(
    'root',
    <pre>{`Invalid query parameter\n${v.summarize(options.issues)}`}</pre>,
  );
}
