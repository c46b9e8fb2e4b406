export * from './builders';
export * from './routes';
