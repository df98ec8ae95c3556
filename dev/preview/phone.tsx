import './phone.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '@towboard/app/App';
import { createStore } from '@towboard/app/data/store';

import { createBrowserServices } from './browserServices';

// The bottom sheet calls this, and react-native-web has it only under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('phone.html has no element with the id "root"');
const services = createBrowserServices();
createRoot(rootElement).render(<App services={services} store={createStore(services)} />);
