import { BinaryReader, WireType } from '@bufbuild/protobuf/wire';
import { decodeUtf8 } from '../decodeText';

const EMPTY_BYTES = new Uint8Array();

/**
 * A protobuf message read without a schema. An absent field has its type's zero value.
 * The constructor throws when `bytes` is truncated or is not protobuf.
 */
export class ProtobufMessage {
  private readonly byteFields = new Map<number, Uint8Array[]>();
  private readonly numberFields = new Map<number, number>();

  constructor(bytes: Uint8Array) {
    const reader = new BinaryReader(bytes, decodeUtf8);
    while (reader.pos < reader.len) {
      const [fieldNumber, wireType] = reader.tag();
      if (wireType === WireType.LengthDelimited) {
        const values = this.byteFields.get(fieldNumber) ?? [];
        values.push(reader.bytes());
        this.byteFields.set(fieldNumber, values);
      } else if (wireType === WireType.Varint) {
        this.numberFields.set(fieldNumber, reader.uint32());
      } else if (wireType === WireType.Bit64) {
        this.numberFields.set(fieldNumber, reader.double());
      } else {
        reader.skip(wireType, fieldNumber);
      }
    }
  }

  hasField(fieldNumber: number): boolean {
    return this.byteFields.has(fieldNumber) || this.numberFields.has(fieldNumber);
  }

  getNumber(fieldNumber: number): number {
    return this.numberFields.get(fieldNumber) ?? 0;
  }

  getBytes(fieldNumber: number): Uint8Array {
    return this.byteFields.get(fieldNumber)?.at(-1) ?? EMPTY_BYTES;
  }

  getString(fieldNumber: number): string {
    return decodeUtf8(this.getBytes(fieldNumber));
  }

  getMessage(fieldNumber: number): ProtobufMessage {
    return new ProtobufMessage(this.getBytes(fieldNumber));
  }

  getMessages(fieldNumber: number): ProtobufMessage[] {
    return (this.byteFields.get(fieldNumber) ?? []).map(bytes => new ProtobufMessage(bytes));
  }
}
