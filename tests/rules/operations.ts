import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { getAllowedCallers } from './environment';

export const buildGet = (path) => (firestore) => getDocFromServer(doc(firestore, path));

export const buildSet = (path, fields) => (firestore) => setDoc(doc(firestore, path), fields);

export const buildUpdate = (path, fields) => (firestore) => updateDoc(doc(firestore, path), fields);

export function buildQuery(collectionPath, constraints = []) {
  return (firestore) =>
    getDocsFromServer(query(collection(firestore, collectionPath), ...constraints));
}

export const buildDelete = (path) => (firestore) => deleteDoc(doc(firestore, path));

export const NO_ACCESS = { get: [], list: [], create: [], update: [], delete: [] };

/** Returns the allowed callers of each operation on the document at path. `list` has no filter. */
export async function getAccess(path, fields, otherDocuments = {}) {
  const documents = { ...otherDocuments, [path]: fields };
  const collectionPath = path.slice(0, path.lastIndexOf('/'));
  return {
    get: await getAllowedCallers(documents, buildGet(path)),
    list: await getAllowedCallers(documents, buildQuery(collectionPath)),
    create: await getAllowedCallers({ ...documents, [path]: null }, buildSet(path, fields)),
    update: await getAllowedCallers(documents, buildSet(path, fields)),
    delete: await getAllowedCallers(documents, buildDelete(path)),
  };
}
