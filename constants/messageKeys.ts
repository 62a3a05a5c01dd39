export const conversationKeys = {
  all: ['conversations'],
  list: ['conversations', 'list'],
  unread: ['conversations', 'unread'],
  one: (id: string): string[] => ['conversations', 'one', id],
};

export const messageKeys = {
  all: ['messages'],
  of: (conversationId: string): string[] => ['messages', conversationId],
};

export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unread: ['notifications', 'unread'],
};
