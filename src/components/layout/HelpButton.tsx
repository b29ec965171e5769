import { useState } from 'react';
import { IconButton } from '../IconButton';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';
import { TopicList, type Topic } from '../TopicList';

export type HelpTopic = Topic;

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
      <TopicList topics={topics} />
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
