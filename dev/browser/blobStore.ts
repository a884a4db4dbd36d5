const STORE = 'files';
let opening: Promise<IDBDatabase> | undefined;

const open = () =>
  (opening ??= new Promise((resolve, reject) => {
    const request = indexedDB.open('tsuzuri');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  }));

/** Runs requests on IndexedDB's store of blobs in one transaction, and returns them once it has committed. */
export async function withBlobs<Requests>(
  mode: IDBTransactionMode,
  ask: (store: IDBObjectStore) => Requests,
) {
  const transaction = (await open()).transaction(STORE, mode);
  const requests = ask(transaction.objectStore(STORE));
  await new Promise((resolve, reject) => {
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error);
  });
  return requests;
}

export const keysBelow = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

export const toBlob = (content: Uint8Array | string, type?: string) =>
  new Blob([content as BlobPart], { type });

export const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

export const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());
