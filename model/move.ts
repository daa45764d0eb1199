import type { Schemas } from './schemas';

export type Move = Schemas['Move'];
export type MoveReason = Schemas['MoveReason'];
