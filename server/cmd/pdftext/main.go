// Command pdftext reads a PDF from standard input and prints a pdftext.Result as JSON.
// `npm run parse-song` uses it to run the server's extractor without a server.
package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"

	"versicle/server/internal/pdftext"
)

func main() {
	if err := printResult(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func printResult() error {
	document, err := io.ReadAll(os.Stdin)
	if err != nil {
		return fmt.Errorf("read standard input: %w", err)
	}
	result, err := pdftext.Extract(context.Background(), document)
	if err != nil {
		return err
	}
	return json.NewEncoder(os.Stdout).Encode(result)
}
