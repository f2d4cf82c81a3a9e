import {startConsole} from '../../../dev/console';

// Vite is an ES module, which Jest cannot load, so it runs in a process of its own.
process.on('disconnect', () => process.exit());
startConsole(JSON.parse(process.argv[2])).then(() => process.send('ready'));
