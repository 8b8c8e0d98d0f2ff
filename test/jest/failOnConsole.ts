import { format } from 'node:util';

/** NativeWind reads this deprecated export as it loads. The app never renders it. */
const NATIVEWIND_WARNING = 'console.warn: ImageBackground is deprecated';

let messages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...args) => messages.push(`console.${level}: ${format(...args)}`);
}

afterEach(() => {
  const loggedMessages = messages.filter(message => !message.startsWith(NATIVEWIND_WARNING));
  messages = [];
  if (loggedMessages.length > 0) {
    throw new Error(loggedMessages.join('\n\n'));
  }
});
