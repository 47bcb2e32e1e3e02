// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { v4 as generateUuid } from 'uuid';

export const generateId = () => generateUuid();
