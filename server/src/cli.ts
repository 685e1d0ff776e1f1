#!/usr/bin/env node
import { readConfig } from './config';
import { startServer } from './server';

const server = await startServer(readConfig(process.env));
console.log(`Open ${server.url}/app/`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
