import { getThreadSides } from '../../services/marketplace/threads.js';
import { getPhotoUrl } from './serializeTutor.js';

export function serializeMessage({ id, senderId, text, createdAt }) {
  return { id, senderId, text, createdAt };
}

export function serializeThread({ thread, isClosed }, viewerId) {
  const { own, other } = getThreadSides(thread, viewerId);
  return {
    id: thread.id,
    role: own.role,
    tutorId: thread.tutorId,
    studentId: thread.studentId,
    otherPerson: {
      id: other.user.id,
      displayName: other.user.displayName,
      photoUrl: other.role === 'tutor' ? getPhotoUrl(thread.tutorProfile) : null,
    },
    lastMessage: thread.lastMessage && serializeMessage(thread.lastMessage),
    unreadCount: thread[own.unreadAttribute],
    isClosed,
  };
}
