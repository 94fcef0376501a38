import { TEST_PORT_OFFSET, getPorts } from '../../dev/settings.js';

/** Whether to use the servers of a running `npm run dev` instead of starting a stack. */
export const isUsingDevStack = process.env.FIVELINE_USE_DEV_STACK === '1';

export const ports = getPorts(isUsingDevStack ? 0 : TEST_PORT_OFFSET);
