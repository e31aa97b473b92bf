import ArrowRight from 'lucide-react-native/icons/arrow-right';
import SignatureIcon from 'lucide-react-native/icons/signature';

import { ActionBar } from '@/components/common/ActionBar';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import type { BriefingTopic } from '@/domain/briefingTopics';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TopicCard } from './TopicCard';

interface ReadAloudProps {
  topic: BriefingTopic;
  topicIndex: number;
  topicCount: number;
  /** `topicCount` selects the signing stage. */
  onSelectIndex: (topicIndex: number) => void;
  onLeave: () => void;
}

export function ReadAloud({ topic, topicIndex, topicCount, onSelectIndex, onLeave }: ReadAloudProps) {
  const styles = useStyles();
  const isLastTopic = topicIndex === topicCount - 1;
  return (
    <Screen
      header={
        <NavigationHeader
          title="Crew briefing"
          subtitle={`Read aloud · ${topicIndex + 1} of ${topicCount}`}
          onBack={onLeave}
          action={
            <IconButton
              icon={SignatureIcon}
              accessibilityLabel="Skip to signing"
              onPress={() => onSelectIndex(topicCount)}
            />
          }
        >
          <ProgressBar fraction={(topicIndex + 1) / topicCount} accessibilityLabel="Briefing progress" />
        </NavigationHeader>
      }
      footer={
        <ActionBar>
          {topicIndex > 0 && <Button label="Back" variant="secondary" onPress={() => onSelectIndex(topicIndex - 1)} />}
          <Button
            label={isLastTopic ? 'Collect signatures' : 'Next'}
            icon={isLastTopic ? undefined : ArrowRight}
            iconPosition="right"
            fill
            onPress={() => onSelectIndex(topicIndex + 1)}
          />
        </ActionBar>
      }
    >
      <ScreenList
        key={topic.title}
        data={topic.cards}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText role="heading" variant="title">
            {topic.title}
          </AppText>
        }
        renderItem={({ item }) => <TopicCard card={item} />}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.md },
}));
