import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useCompanyBinding } from '@/hooks/settings/useCompanyBinding';
import { useAutosave } from '@/hooks/useAutosave';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { PDF_ACCENTS } from '@/theme/pdfAccents';

export function AccentPicker() {
  const styles = useStyles();
  const { haptics } = useDeviceServices();
  const { value, commitValue } = useAutosave(useCompanyBinding('accentColor'));

  function selectColor(color: string): void {
    haptics.playFeedback('selection');
    commitValue(color);
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="PDF accent colour" style={styles.grid}>
        {PDF_ACCENTS.map(({ name, color }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => selectColor(color)}
            style={styles.cell}
          >
            <View style={[styles.ring, color === value && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon icon={Check} size={18} color="paper" />}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '20%', minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: radius.full, borderWidth: 2, borderColor: colors.surface },
  selectedRing: { borderColor: colors.primary },
  swatch: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
}));
