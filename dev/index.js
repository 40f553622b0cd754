import { Platform } from 'react-native';

// `require`, because each entry imports libraries that throw on the other platform.
if (Platform.OS === 'web') {
  require('./preview');
} else {
  // A development build runs the production entry; start.js gives it the server's LAN address.
  require('../index');
}
