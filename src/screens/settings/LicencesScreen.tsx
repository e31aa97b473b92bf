import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { CardSegment } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { OPEN_SOURCE_PACKAGES } from '@/content/licences';
import { toggleItem } from '@/domain/collections';
import { formatCount, joinText } from '@/domain/text';
import type { ScreenProps } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const styles = useStyles();
  const [expandedNames, setExpandedNames] = useState<string[]>([]);
  const packageCount = OPEN_SOURCE_PACKAGES.length;
  const subtitle = formatCount(packageCount, 'package');
  return (
    <Screen header={<NavigationHeader title="Open-source licences" subtitle={subtitle} onBack={navigation.goBack} />}>
      <ScreenList
        data={OPEN_SOURCE_PACKAGES}
        keyExtractor={(item) => item.name}
        initialNumToRender={14}
        renderItem={({ item, index }) => {
          const isExpanded = expandedNames.includes(item.name);
          return (
            <CardSegment isFirst={index === 0} isLast={index === packageCount - 1}>
              <ListRow
                title={item.name}
                subtitle={item.licence}
                expanded={isExpanded}
                indicator={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />}
                onPress={() => setExpandedNames(toggleItem(expandedNames, item.name))}
              />
              {isExpanded && (
                <AppText variant="caption" color="textSecondary" selectable style={styles.licenceText}>
                  {joinText([item.copyright, item.text], '\n\n')}
                </AppText>
              )}
            </CardSegment>
          );
        }}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  licenceText: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
