/*
 * How values cross between the runtimes, as react-native-worklets' C++ has it. A value is packed
 * into a parcel, a function that makes its copy in a given runtime. JavaScript holds a handle to it.
 */
const PARCEL = Symbol('parcel');

/** Makes `handle`, or else a new object, stand for `parcel`. */
export const handleOf = (parcel, handle = {}) => {
  handle[PARCEL] = parcel;
  handle.__serializableRef = true;
  return handle;
};

export const parcelOf = handle => handle[PARCEL];
export const unpack = (handle, runtime) => parcelOf(handle)(runtime);

/** A parcel that gives each runtime the same copy every time. */
export const retained = parcel => {
  const copies = new Map();
  return runtime => {
    if (!copies.has(runtime)) copies.set(runtime, parcel(runtime));
    return copies.get(runtime);
  };
};

const pack = (parcel, retain) => handleOf(retain ? retained(parcel) : parcel);
const asItIs = value => pack(() => value);

const unpackList = (handles, runtime) =>
  runtime.global.Array.from(handles, handle => unpack(handle, runtime));

const unpackFields = (fields, runtime) => {
  const object = new runtime.global.Object();
  for (const key in fields) object[key] = unpack(fields[key], runtime);
  return object;
};

const packObject = (fields, retain) => pack(runtime => unpackFields(fields, runtime), retain);
const packWorklet = (fields, retain) =>
  pack(runtime => runtime.global.__valueUnpacker(unpackFields(fields, runtime)), retain);

/** The native functions that pack each kind of value, for the runtime `home`, by that kind. */
export const packersOf = home => ({
  String: asItIs,
  Number: asItIs,
  Boolean: asItIs,
  HostObject: asItIs,
  Undefined: () => asItIs(undefined),
  Null: () => asItIs(null),
  Object: packObject,
  Worklet: packWorklet,
  TurboModuleLike: fields => packObject(fields),
  LEGACY: fields => (fields.__workletHash ? packWorklet(fields) : packObject(fields)),
  Array: (items, retain) => pack(runtime => unpackList(items, runtime), retain),
  Set: items => pack(runtime => new runtime.global.Set(unpackList(items, runtime))),
  Map: (keys, values) =>
    pack(runtime => {
      const entries = keys.map((key, index) => unpackList([key, values[index]], runtime));
      return new runtime.global.Map(entries);
    }),
  RegExp: (pattern, flags) => pack(runtime => new runtime.global.RegExp(pattern, flags)),
  Error: (name, message, stack) =>
    pack(runtime => Object.assign(new runtime.global.Error(message), {name, stack})),
  ArrayBuffer: buffer => {
    const bytes = new Uint8Array(buffer).slice();
    return pack(runtime => new runtime.global.Uint8Array(bytes).buffer);
  },
  ArrayBufferView: (kind, buffer, offset, length) => {
    const bytes = new Uint8Array(buffer).slice();
    return pack(
      ({global}) => new global[kind](new global.Uint8Array(bytes).buffer, offset, length),
    );
  },

  // Any other runtime gets a function that throws when it is called, and can only be sent back.
  NonWorkletFunction: (original, name) => {
    const parcel = runtime =>
      runtime === home ? original : handleOf(parcel, runtime.global.__remoteFunctionUnpacker(name));
    return handleOf(parcel);
  },
});
