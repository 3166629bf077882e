import {useState, type ReactElement} from 'react';
import type {Preview} from './createPreview';
import {PreviewOptionsSchema, type PreviewOptions} from './previewOptions';

const OUTCOME_FIELDS = [
  {name: 'ads', label: 'Ad request'},
  {name: 'consent', label: 'Tracking prompt'},
  {name: 'billing', label: 'Store'},
] as const;

const SAMPLE_ATTEMPT_COUNTS = [300, 10_000];

function setQueryParameter(name: keyof PreviewOptions, value: string): void {
  const parameters = new URLSearchParams(location.search);
  if (value === '') {
    parameters.delete(name);
  } else {
    parameters.set(name, value);
  }
  location.search = parameters.toString();
}

interface PreviewPanelProps {
  readonly preview: Preview;
  readonly options: PreviewOptions;
}

export function PreviewPanel({
  preview,
  options,
}: PreviewPanelProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);

  async function addSampleHistory(attemptCount: number): Promise<void> {
    setIsAdding(true);
    await preview.addSampleHistory(attemptCount);
    location.reload();
  }

  return (
    <>
      <h2>Browser preview</h2>
      <p>Ads and the store are fakes here. Each change reloads the app.</p>
      {OUTCOME_FIELDS.map(({name, label}) => (
        <label key={name}>
          {label}
          <select
            defaultValue={options[name]}
            onChange={event => setQueryParameter(name, event.target.value)}>
            {PreviewOptionsSchema.entries[name].wrapped.options.map(outcome => (
              <option key={outcome}>{outcome}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Random seed (Enter applies it)
        <input
          inputMode="numeric"
          pattern="\d*"
          defaultValue={options.seed}
          onKeyDown={({key, currentTarget}) => {
            if (key === 'Enter' && currentTarget.reportValidity()) {
              setQueryParameter('seed', currentTarget.value);
            }
          }}
        />
      </label>
      {SAMPLE_ATTEMPT_COUNTS.map(attemptCount => (
        <button
          key={attemptCount}
          disabled={isAdding}
          onClick={() => addSampleHistory(attemptCount)}>
          Add {attemptCount.toLocaleString('en')} sample attempts
        </button>
      ))}
    </>
  );
}
