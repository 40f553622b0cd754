export const SIGNALLING_PATH = '/api/calls';

export function getOtherRole(role) {
  return role === 'tutor' ? 'student' : 'tutor';
}
