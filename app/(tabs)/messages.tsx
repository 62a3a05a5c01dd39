import type { ReactElement } from 'react';
import { ConversationListScreen } from '@/components/messages/ConversationListScreen';
import { ListTab } from '@/components/shell/ListTab';

export default function Messages(): ReactElement {
  return (
    <ListTab icon="chatbubbles-outline" hint="The conversation that you choose opens here.">
      <ConversationListScreen />
    </ListTab>
  );
}
