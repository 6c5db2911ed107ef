import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { APP_NAME, APP_VERSION } from '../../constants/app';
import { LICENSES } from '../../constants/licenses';
import { SPACING } from '../../constants/theme';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { selectContext } from '../../store/selectors';
import { ChartEmblem } from '../chart/ChartEmblem';
import { RowCard, SectionTitle } from '../controls/Card';
import { Text } from '../controls/Text';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';

function Paragraph({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.paragraph}>
      <Text variant="strong">{title}</Text>
      <Text variant="detail" color="onSurfaceVariant">
        {text}
      </Text>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const { translate } = useFormatter();
  const { method } = useAppState(selectContext);
  const licenses = (
    <>
      <SectionTitle>{translate('about.licenses')}</SectionTitle>
      <RowCard>
        {LICENSES.map(({ name, works }) => (
          <Paragraph key={name} title={name} text={works.join('\n')} />
        ))}
      </RowCard>
    </>
  );
  return (
    <Screen title={translate('about.title')} hasBackButton hasProjectChip={false}>
      <ScrollBody secondColumn={licenses}>
        <View style={styles.identity}>
          <ChartEmblem />
          <Text variant="title">{APP_NAME}</Text>
          <Text color="onSurfaceVariant">{`${translate('about.version')} ${APP_VERSION}`}</Text>
        </View>
        <RowCard>
          <Paragraph title={translate('about.privacyTitle')} text={translate('about.privacy')} />
          <Paragraph title={translate('about.backupTitle')} text={translate('about.backup')} />
          <Paragraph
            title={`${translate('method.title')}: ${translate(`method.${method}`)}`}
            text={translate(`method.${method}Description`)}
          />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  paragraph: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
