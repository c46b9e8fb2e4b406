export * from './accounts';
export * from './runs';
export * from './sign-in';
