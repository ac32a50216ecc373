import { availableParallelism } from 'node:os';

/** More workers than four could exceed PostgreSQL's default limit of 100 connections. */
export const TEST_WORKER_COUNT = Math.min(availableParallelism(), 4);
