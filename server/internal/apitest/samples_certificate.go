package apitest

var certificateSamples = []Sample{}
