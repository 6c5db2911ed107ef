import type { ReactElement } from 'react';
import { FIELDS } from '../../constants/fields';
import { STANDARD_PRESSURE_KPA } from '../../constants/physics';
import { useFormatter } from '../../hooks/useAppStore';
import { formatSite } from '../../lib/i18n/airText';
import { METHOD_NAMES, type MethodName } from '../../lib/psychrometrics/types';
import { getSiteValue, type Site } from '../../lib/records/site';
import type { FieldValue } from '../../lib/units/draft';
import { FormCard } from '../controls/Card';
import { LinkButton } from '../controls/LinkButton';
import { Message } from '../controls/Message';
import { SegmentedControl } from '../controls/SegmentedControl';
import { FieldGroup } from '../fields/FieldGroup';

type Props = {
  site: Site & { method: MethodName };
  /** What the user has typed and not yet committed. */
  typedValue: FieldValue | null;
  onType: (value: FieldValue) => void;
  onSubmit?: () => void;
  onChange: (changes: Partial<Props['site']>) => void;
};

/** A project's pressure or altitude, and its calculation method. */
export function SiteFields({ site, typedValue, onType, onSubmit, onChange }: Props): ReactElement {
  const formatter = useFormatter();
  const { translate } = formatter;
  const { pressureSource, method } = site;
  const otherSource = pressureSource === 'pressure' ? 'altitude' : 'pressure';
  return (
    <>
      <FormCard
        title={translate('project.site')}
        action={
          <LinkButton
            label={translate('project.resetPressure')}
            icon="restore"
            onPress={() => onChange({ pressureKPa: STANDARD_PRESSURE_KPA })}
          />
        }
      >
        <SegmentedControl
          label={translate('project.site')}
          values={['pressure', 'altitude']}
          value={pressureSource}
          getLabel={(source) => translate(`property.${source}`)}
          onChange={(source) => onChange({ pressureSource: source })}
        />
        <FieldGroup
          fields={[
            {
              label: translate(`property.${pressureSource}`),
              spec: FIELDS[pressureSource],
              value: typedValue ?? getSiteValue(site),
              onChange: onType,
              onSubmit,
            },
          ]}
        />
        <Message
          text={translate('project.equivalent', {
            value: formatSite({ ...site, pressureSource: otherSource }, formatter),
          })}
        />
      </FormCard>
      <FormCard title={translate('method.title')}>
        <SegmentedControl
          label={translate('method.title')}
          values={METHOD_NAMES}
          value={method}
          getLabel={(name) => translate(`method.${name}`)}
          onChange={(name) => onChange({ method: name })}
        />
        <Message text={translate(`method.${method}Description`)} />
      </FormCard>
    </>
  );
}
