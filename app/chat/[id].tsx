export { ChatScreen as default } from '@/components/messages/ChatScreen';
