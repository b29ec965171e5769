import { useState } from 'react';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';

export interface HelpTopic {
  icon: IconName;
  title: string;
  text: string;
}

interface HelpButtonProps {
  toolName: string;
  topics: readonly HelpTopic[];
  isFloating?: boolean;
}

export function HelpSheet({
  toolName,
  topics,
  ...visibilityProps
}: Omit<HelpButtonProps, 'isFloating'> & SheetVisibilityProps) {
  return (
    <Sheet title={`About ${toolName}`} {...visibilityProps}>
      <ListCard>
        {topics.map((topic) => (
          <ListRow
            key={topic.title}
            title={topic.title}
            detail={topic.text}
            leading={<IconBadge icon={topic.icon} />}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

export function HelpButton({ toolName, topics, isFloating }: HelpButtonProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={`About ${toolName}`}
        isFloating={isFloating}
        onPress={() => setIsSheetVisible(true)}
      />
      <HelpSheet
        toolName={toolName}
        topics={topics}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
