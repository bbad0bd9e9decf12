import { readConfig } from './config.js';
import { createContext } from './createContext.js';
import { startServer } from './startServer.js';

const context = createContext(readConfig(process.env));
const server = await startServer(context);
context.logger.info({ port: server.port }, 'listening');

process.once('SIGTERM', server.stop);
process.once('SIGINT', server.stop);
