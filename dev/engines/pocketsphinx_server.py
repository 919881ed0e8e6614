"""Serves Debian's PocketSphinx on loopback with the vosk-server protocol.

Usage: /usr/bin/python3 pocketsphinx_server.py PORT
"""

import asyncio
import json
import os
import sys

import websockets
from pocketsphinx import Decoder

MODEL_DIRECTORY = "/usr/share/pocketsphinx/model/en-us"
END_MESSAGE = '{"eof" : 1}'
# A pause is detected only between calls to process_raw, so long frames are split into 100 ms.
CHUNK_BYTES = 3200


class Recognizer:
    """Decodes one stream of mono s16le audio at 16 kHz."""

    def __init__(self) -> None:
        config = Decoder.default_config()
        config.set_string("-hmm", f"{MODEL_DIRECTORY}/en-us")
        config.set_string("-lm", f"{MODEL_DIRECTORY}/en-us.lm.bin")
        config.set_string("-dict", f"{MODEL_DIRECTORY}/cmudict-en-us.dict")
        config.set_string("-logfn", os.devnull)
        self.decoder = Decoder(config)
        self.decoder.start_utt()
        self.has_speech = False

    def get_text(self) -> str:
        hypothesis = self.decoder.hyp()
        return hypothesis.hypstr if hypothesis else ""

    def finish_utterance(self) -> str:
        self.decoder.end_utt()
        text = self.get_text()
        self.decoder.start_utt()
        self.has_speech = False
        return text

    def recognize_audio(self, pcm: bytes) -> dict[str, str]:
        final_texts = []
        for offset in range(0, len(pcm), CHUNK_BYTES):
            self.decoder.process_raw(pcm[offset : offset + CHUNK_BYTES], False, False)
            if self.decoder.get_in_speech():
                self.has_speech = True
            elif self.has_speech:
                final_texts.append(self.finish_utterance())
        return {"text": " ".join(final_texts)} if final_texts else {"partial": self.get_text()}


async def handle_connection(connection) -> None:
    recognizer = Recognizer()
    try:
        async for message in connection:
            if message == END_MESSAGE:
                await connection.send(json.dumps({"text": recognizer.finish_utterance()}))
                return
            if isinstance(message, bytes):
                await connection.send(json.dumps(recognizer.recognize_audio(message)))
    except websockets.ConnectionClosed:
        pass


async def serve_forever(port: int) -> None:
    async with websockets.serve(handle_connection, "127.0.0.1", port):
        print(f"PocketSphinx is listening on ws://127.0.0.1:{port}", flush=True)
        await asyncio.Future()


if __name__ == "__main__":
    try:
        asyncio.run(serve_forever(int(sys.argv[1])))
    except KeyboardInterrupt:
        pass
