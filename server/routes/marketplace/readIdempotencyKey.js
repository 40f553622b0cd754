import { idempotencyHeaderSchema } from '@rehal/domain/schemas/bookings';
import { parseInput } from '../../parseInput.js';

export function readIdempotencyKey(request) {
  return parseInput(idempotencyHeaderSchema, request.headers)['idempotency-key'];
}
