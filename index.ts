import 'expo-router/entry';
// Both must run without a screen: the system starts the sending task by itself, and a browser installs the offline copy.
import '@/services/background';
import '@/services/offlineStart';
