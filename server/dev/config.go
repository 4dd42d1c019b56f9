package main

import (
	"cmp"
	"fmt"
	"net"
	"os"

	"github.com/caarlos0/env/v11"

	"baton/server/dev/databases"
	"baton/server/internal/config"
)

// loadConfig reads the environment, with a development default for each required variable.
func loadConfig() (config.Config, error) {
	host, err := findLANHost()
	if err != nil {
		return config.Config{}, err
	}
	environment := env.ToMap(os.Environ())
	defaults := map[string]string{
		"DATABASE_URL":   databases.DefaultURL,
		"PUBLIC_URL":     "http://" + net.JoinHostPort(host, cmp.Or(environment["PORT"], "8080")),
		"SECRET_KEY":     "development-only-key-that-is-not-secret",
		"FILE_DIRECTORY": "data/files",
		"LOG_LEVEL":      "warn",
	}
	for name, value := range defaults {
		environment[name] = cmp.Or(environment[name], value)
	}
	return config.Load(environment)
}

// findLANHost returns the address at which a phone on the same network can open a logged link.
func findLANHost() (string, error) {
	addresses, err := net.InterfaceAddrs()
	if err != nil {
		return "", fmt.Errorf("list network interfaces: %w", err)
	}
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String(), nil
		}
	}
	return "localhost", nil
}
