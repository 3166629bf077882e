import * as v from 'valibot';
import App from '../../App';
import {createPreview} from './createPreview';
import {PreviewOptionsSchema} from './previewOptions';
import {PreviewPanel} from './PreviewPanel';
import {renderInto} from './renderInto';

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
