import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '~theme';
import Turn from './Turn';
import UnansweredCommand from './UnansweredCommand';
import useReplyAnnouncement from './useReplyAnnouncement';

const Conversation = ({turns, request}) => {
  const scrollRef = useRef(null);
  const scrolledKeyRef = useRef(null);
  const latestTurn = turns.at(-1);
  useReplyAnnouncement(latestTurn, request.error);

  // Only a new message scrolls. A card that grows while it is being filled in does not.
  function scrollToNewMessage() {
    const key = [latestTurn?.id, request.isPending, request.error?.code].join();
    if (scrolledKeyRef.current !== key) {
      scrolledKeyRef.current = key;
      scrollRef.current.scrollToEnd({animated: false});
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToNewMessage}>
      {turns.map(turn => (
        <Turn key={turn.id} turn={turn} />
      ))}
      {request.command && <UnansweredCommand request={request} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});

export default Conversation;
