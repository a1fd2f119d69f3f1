import {testWithConsoleGuard} from '../support/consoleGuard';
import {defineAppShots} from './harness/appShots';

testWithConsoleGuard.use({expectedConsolePattern: /TypeError/});

defineAppShots({
  'render error': {
    // A message with no text makes its row throw.
    owner: {messages: [{text: null}]},
    expected: 'Your messages are safe.',
  },
});
