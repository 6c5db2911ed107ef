import type { ReactElement } from 'react';
import { FIELDS } from '../../constants/fields';
import { AIRFLOW_UNITS } from '../../constants/units';
import { useActions, useFormatter } from '../../hooks/useAppStore';
import { SegmentedControl } from '../controls/SegmentedControl';
import { FieldGroup, type Field } from './FieldGroup';

/** Airflow fields with the unit toggle, which changes the airflow unit of the whole app. */
export function AirflowField({ fields }: { fields: Omit<Field, 'spec'>[] }): ReactElement {
  const { translate, unitSettings } = useFormatter();
  const { updateSettings } = useActions();
  return (
    <FieldGroup
      fields={fields.map((field) => ({ ...field, spec: FIELDS.airflow }))}
      accessory={
        <SegmentedControl
          label={translate('air.airflowUnit')}
          values={['cfm', 'm3h', 'lps']}
          value={unitSettings.airflow}
          getLabel={(unit) => AIRFLOW_UNITS[unit].symbol}
          onChange={(airflow) => updateSettings({ units: { ...unitSettings, airflow } })}
        />
      }
    />
  );
}
