import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FIELDS } from '../../constants/fields';
import { TOUCH_TARGET } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useTool } from '../../hooks/useTool';
import { clampValue } from '../../lib/chart/projection';
import type { FieldValue } from '../../lib/units/draft';
import { MiniChart } from '../chart/MiniChart';
import { FormCard } from '../controls/Card';
import { SegmentedControl } from '../controls/SegmentedControl';
import { AirflowField } from '../fields/AirflowField';
import { FieldGroup } from '../fields/FieldGroup';
import { StateSourceCard } from '../fields/StateSourceField';
import { ToolScreen } from './ToolScreen';

function FractionField({
  value,
  onChange,
}: {
  value: FieldValue;
  onChange: (value: FieldValue) => void;
}): ReactElement {
  const colors = useColors();
  const label = useFormatter().translate('mix.outdoorShare');
  return (
    <FieldGroup
      fields={[{ label, spec: FIELDS.fraction, value, onChange }]}
      accessory={
        <Slider
          testID="outdoor-share-slider"
          accessibilityLabel={label}
          minimumValue={0}
          maximumValue={100}
          step={1}
          value={typeof value === 'number' ? clampValue(value * 100, 0, 100) : 0}
          onValueChange={(percentage) => onChange(percentage / 100)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      }
    />
  );
}

export function MixScreen(): ReactElement {
  const { translate } = useFormatter();
  const tool = useTool('mix');
  const { draft, updateDraft, summary } = tool;
  return (
    <ToolScreen
      tool={tool}
      chart={<MiniChart content={summary?.chart} point={summary?.resultingAir} height={130} />}
    >
      <FormCard>
        <SegmentedControl
          label={translate('mix.proportion')}
          values={['fraction', 'airflows']}
          value={draft.proportion}
          getLabel={(proportion) => translate(`mix.${proportion}`)}
          onChange={(proportion) => tool.switchMode({ proportion })}
        />
        {draft.proportion === 'fraction' ? (
          <FractionField
            value={draft.outdoorFraction}
            onChange={(outdoorFraction) => updateDraft({ outdoorFraction })}
          />
        ) : (
          <AirflowField
            fields={[
              {
                label: translate('mix.outdoorAirflow'),
                value: draft.outdoorAirflow,
                onChange: (outdoorAirflow) => updateDraft({ outdoorAirflow }),
              },
              {
                label: translate('mix.returnAirflow'),
                value: draft.returnAirflow,
                onChange: (returnAirflow) => updateDraft({ returnAirflow }),
              },
            ]}
          />
        )}
      </FormCard>
      <StateSourceCard
        label={translate('air.outdoor')}
        source={draft.outdoorAir}
        onChange={(outdoorAir) => updateDraft({ outdoorAir })}
      />
      <StateSourceCard
        label={translate('air.return')}
        source={draft.returnAir}
        onChange={(returnAir) => updateDraft({ returnAir })}
      />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
