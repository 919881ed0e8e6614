package pdftext

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

// A WebAssembly page is 64 KiB, so PDFium can use 256 MiB.
const maxMemoryPageCount = 4096

// openCompilationCache keeps PDFium's machine code on disk, because compiling it takes seconds.
// Without a writable cache directory, every document pays that time.
func openCompilationCache() wazero.CompilationCache {
	if directory, err := os.UserCacheDir(); err == nil {
		if cache, err := wazero.NewCompilationCacheWithDir(filepath.Join(directory, "versicle")); err == nil {
			return cache
		}
	}
	return wazero.NewCompilationCache()
}

// runPDFium calls use with a new sandbox that has no file access, and then releases it,
// so that an idle server holds none of PDFium's memory.
func runPDFium(ctx context.Context, use func(pdfium.Pdfium) error) (err error) {
	cache := openCompilationCache()
	defer func() { err = errors.Join(err, cache.Close(ctx)) }()

	pool, err := webassembly.Init(webassembly.Config{
		Context:  ctx,
		MaxTotal: 1,
		// A nil FSConfig would mount the host's root directory.
		FSConfig: wazero.NewFSConfig(),
		Stdout:   io.Discard,
		Stderr:   io.Discard,
		RuntimeConfig: wazero.NewRuntimeConfig().
			WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
			WithCompilationCache(cache).
			WithMemoryLimitPages(maxMemoryPageCount).
			WithCloseOnContextDone(true),
	})
	if err != nil {
		return fmt.Errorf("load PDFium: %w", err)
	}
	defer func() { err = errors.Join(err, pool.Close()) }()

	instance, err := pool.GetInstanceWithContext(ctx)
	if err != nil {
		return fmt.Errorf("start PDFium: %w", err)
	}
	return use(instance)
}
