export * from './coin.constant'
