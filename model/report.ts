import type { Schemas } from './schemas';

export type Report = Schemas['Report'];
export type ReportKind = Schemas['ReportKind'];
