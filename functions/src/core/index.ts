export type {Member, Staff, User, Visitor} from './askers';
export {
  memberCall,
  memberTransaction,
  openCall,
  parseInput,
  staffCall,
  tokenCall,
  userCall,
} from './calls';
export type {Callable, CallFacts} from './calls';
export {logFault} from './faults';
export {db} from './firestore';
export {forgetTurns, takeTurn, type RateLimit} from './rateLimit';
export {
  readAll,
  toDocument,
  toRecord,
  toRecordOrNull,
  toTimestamp,
} from './records';
export {asRefusal, isRefusal, refuse} from './refuse';
export {isLoopback, secureUrl} from './tls';
