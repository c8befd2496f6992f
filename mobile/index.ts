// The location task is defined before anything else, because it can run with no screen mounted.
import './lib/walk/backgroundTask';
import './lib/storage/openEarly';
import 'expo-router/entry';
