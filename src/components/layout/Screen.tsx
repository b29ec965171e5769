import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { HeaderTitle } from './HeaderTitle';
import { HelpButton, type HelpTopic } from './HelpButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends Omit<ScreenFrameProps, 'header'> {
  title: string;
  helpTopics?: readonly HelpTopic[];
  /** `IconButton`s at the right of the header. */
  headerButtons?: ReactNode;
}

export function Screen({
  title,
  helpTopics,
  headerButtons,
  ...frameProps
}: ScreenProps) {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame
      header={
        <View style={styles.header}>
          <IconButton
            icon="chevron-left"
            label="Go back"
            onPress={() => navigation.goBack()}
          />
          <HeaderTitle>{title}</HeaderTitle>
          {headerButtons}
          {helpTopics && <HelpButton toolName={title} topics={helpTopics} />}
        </View>
      }
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
});
