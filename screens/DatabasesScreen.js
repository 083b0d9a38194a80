import Screen from '../components/Screen';

const DatabasesScreen = () => <Screen isTab title="Databases" />;

export default DatabasesScreen;
