export * from './transaction.schema'
