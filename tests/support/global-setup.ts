import { bundleServer } from '@/scripts/bundle-server';

export default bundleServer;
