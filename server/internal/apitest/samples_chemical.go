package apitest

var chemicalSamples = []Sample{}
