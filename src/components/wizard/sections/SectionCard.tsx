import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SECTION_LABELS, type SectionEntry } from '@/domain/sections';
import { splitLines } from '@/domain/text';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { SECTION_ICONS } from './sectionIcons';

interface SectionCardProps {
  section: SectionEntry;
  /** Rows below the text. */
  children?: ReactNode;
}

/** The read-only counterpart of `SectionEditor`. */
export function SectionCard({ section: { sectionKey, body, notApplicable }, children }: SectionCardProps) {
  const styles = useStyles();
  const paragraphs = notApplicable ? [] : splitLines(body);
  const emptyText = paragraphs.length === 0 && !children ? 'No text' : undefined;
  return (
    <ListCard>
      <ListRow
        title={SECTION_LABELS[sectionKey]}
        titleVariant="heading"
        subtitle={notApplicable ? 'Not applicable' : emptyText}
        leading={<IconTile icon={SECTION_ICONS[sectionKey]} tone={notApplicable ? 'neutral' : 'accent'} />}
      />
      {paragraphs.length > 0 && (
        <View style={styles.text}>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
      {!notApplicable && children}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ text: { gap: spacing.sm, padding: spacing.lg } }));
