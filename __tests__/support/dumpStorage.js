/** Every key and value in the fake storage, as one string to search. */
export const dumpStorage = ({ storage }) => [...storage.items].flat().join();
